import {calculateChartLayout, type ChartLayout} from '../../../src/components/charts/chartLayout';
import {getMonthIndex} from '../../../src/domain/dates';

function buildLayout(overrides: Partial<Parameters<typeof calculateChartLayout>[0]>): ChartLayout {
  return calculateChartLayout({
    amounts: [100_000, 320_000],
    firstMonthIndex: getMonthIndex('2022-01'),
    pointCount: 61,
    width: 324,
    fontScale: 1,
    ...overrides,
  });
}

describe('calculateChartLayout', () => {
  it.each([
    ['growth', [110_000, 320_000], ['£0', '£100k', '£200k', '£300k', '£400k']],
    ['amounts of both signs', [-30_000, 90_000], ['−£50k', '£0', '£50k', '£100k']],
    ['negative amounts', [-28_000, -12_000], ['−£30k', '−£20k', '−£10k', '£0']],
    ['a small change', [301_000, 328_000], ['£300k', '£310k', '£320k', '£330k']],
    [
      'a constant eight-digit amount',
      [12_345_678, 12_345_678],
      ['£11.6m', '£11.8m', '£12m', '£12.2m', '£12.4m'],
    ],
    ['zero throughout', [0, 0], ['£0', '£50', '£100']],
  ])('chooses round amount ticks for %s', (_description, amounts, expectedLabels) => {
    expect(buildLayout({amounts}).amountTicks.map(tick => tick.label)).toEqual(expectedLabels);
  });

  it.each([
    ['2026-01', 13, ['2026', 'Apr', 'Jul', 'Oct']],
    ['2022-01', 61, ['2022', '2023', '2024', '2025', '2026']],
    ['2017-01', 121, ['2017', '2019', '2021', '2023', '2025']],
  ])('spaces the month ticks of a chart from %s', (firstMonth, pointCount, expectedLabels) => {
    const {monthTicks} = buildLayout({firstMonthIndex: getMonthIndex(firstMonth), pointCount});

    expect(monthTicks.map(tick => tick.label)).toEqual(expectedLabels);
  });

  it('uses fewer month ticks for large text on a narrow screen', () => {
    const {monthTicks} = buildLayout({width: 254, fontScale: 1.25});

    expect(monthTicks.map(tick => tick.label)).toEqual(['2022', '2024']);
  });
});
