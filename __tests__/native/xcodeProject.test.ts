import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {version} from '../../package.json';

const project = readFileSync('ios/Quoin.xcodeproj/project.pbxproj', 'utf8');

describe('the Xcode project', () => {
  it('has the version in package.json in both configurations', () => {
    expect(project.match(/(?<=MARKETING_VERSION = )[\d.]+/g)).toEqual([version, version]);
  });

  it('compiles every source file', () => {
    const uncompiledFiles = readdirSync('ios/Quoin', {recursive: true, encoding: 'utf8'})
      .filter(filePath => /\.(swift|mm)$/.test(filePath))
      .filter(filePath => !project.includes(`${path.basename(filePath)} in Sources */,`));

    expect(uncompiledFiles).toEqual([]);
  });
});
