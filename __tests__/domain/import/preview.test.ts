import {
  createImportRecords,
  previewImport,
  type PreviewItem,
  type PreviewOptions,
} from '../../../src/domain/import/preview';
import {buildProperty, TODAY} from '../../../test/builders';
import {buildCsv, buildNumberedRows, readCsv, type RowCells} from '../../../test/importFixtures';

function previewRows(rows: RowCells[], options: Partial<PreviewOptions> = {}): PreviewItem[] {
  return previewImport(readCsv(buildCsv(rows)).entries, {
    savedProperties: [],
    propertyLimit: Infinity,
    excludedRowNumbers: new Set(),
    ...options,
  });
}

function getStatuses(items: PreviewItem[]): string[] {
  return items.map(item => item.status);
}

function createIdSequence(): () => string {
  let idCount = 0;
  return () => `id-${++idCount}`;
}

describe('previewImport', () => {
  it('offers nothing from a file that was already imported', () => {
    const rows = buildNumberedRows(2);
    const {properties} = createImportRecords(previewRows(rows), TODAY, createIdSequence());

    const items = previewRows(rows, {savedProperties: properties});

    expect(getStatuses(items)).toEqual(['duplicate', 'duplicate']);
  });

  it('recognises a saved property whose address line includes its postcode', () => {
    const savedProperties = [buildProperty({addressLine: '14 Albion Street, LS6 1AB'})];

    expect(getStatuses(previewRows([{}], {savedProperties}))).toEqual(['duplicate']);
  });

  it('does not ask the user to complete a duplicate', () => {
    const items = previewRows([{Type: 'HMO'}], {savedProperties: [buildProperty()]});

    expect(getStatuses(items)).toEqual(['duplicate']);
  });

  it('holds back a property whose mortgage is incomplete', () => {
    expect(getStatuses(previewRows([{Rate: ''}]))).toEqual(['incomplete']);
  });

  it('counts saved properties towards the plan limit', () => {
    const options = {savedProperties: [buildProperty()], propertyLimit: 2};

    expect(getStatuses(previewRows(buildNumberedRows(2), options))).toEqual(['ready', 'overLimit']);
  });

  it('gives the slot of an excluded property to the next', () => {
    const options = {propertyLimit: 1, excludedRowNumbers: new Set([2])};

    expect(getStatuses(previewRows(buildNumberedRows(2), options))).toEqual(['excluded', 'ready']);
  });
});

describe('createImportRecords', () => {
  it('links each mortgage to its property and dates its balance today', () => {
    expect(createImportRecords(previewRows([{}]), TODAY, createIdSequence())).toMatchObject({
      properties: [{id: 'id-1', addressLine: '14 Albion Street'}],
      mortgages: [{id: 'id-2', propertyId: 'id-1', balance: 129_000, balanceDate: TODAY}],
    });
  });

  it('omits what is not ready', () => {
    const items = previewRows(buildNumberedRows(3), {propertyLimit: 1});

    expect(createImportRecords(items, TODAY, createIdSequence()).properties).toHaveLength(1);
  });
});
