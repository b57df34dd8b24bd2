import {screen} from '@testing-library/react-native';
import {buildId, buildProperty} from '../../../test/builders';
import {renderApp} from '../../../test/renderApp';
import {changeField, pressButton} from '../../../test/screenActions';

const PROPERTIES = [
  buildProperty(),
  buildProperty({id: buildId(2), addressLine: 'Flat 3, Mill Wharf', ownership: 'company'}),
];

async function renderList(properties = PROPERTIES) {
  const app = await renderApp({properties});
  await pressButton('See all');
  return app;
}

describe('PropertyListScreen', () => {
  it('filters by ownership', async () => {
    const app = await renderList();

    await app.user.press(screen.getByRole('radio', {name: 'Company'}));

    expect(screen.getByRole('button', {name: /a month/})).toHaveTextContent(/Mill Wharf/);
  });

  it('says when a search matches nothing', async () => {
    await renderList();

    changeField('Search', 'Orchard');

    expect(screen.getByText('No properties match')).toBeOnTheScreen();
  });

  it('shows the yield of each row when sorted by yield', async () => {
    const app = await renderList([buildProperty({ownValue: 200_000})]);

    await pressButton('Sort by: Most equity');
    await app.user.press(screen.getByRole('radio', {name: 'Highest yield'}));

    expect(screen.getByText('LS6 1AB · 6.0% yield')).toBeOnTheScreen();
  });

  it('mounts a bounded number of rows for 2,000 properties', async () => {
    await renderList(
      Array.from({length: 2_000}, (_, index) => buildProperty({id: buildId(index + 1)})),
    );

    expect(screen.getAllByText('14 Albion Street').length).toBeLessThan(60);
  });
});
