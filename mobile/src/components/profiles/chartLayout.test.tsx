import { layOutChart, PLOT } from './chartLayout';

const history = (ratings) =>
  ratings
    .slice(1)
    .map((after, index) => ({ before: ratings[index], after, at: '2027-01-07T16:00:00Z' }));

test.each([
  [[3, 3.13], '3.0 3.1 3.2'],
  [[3, 3], '3.0 3.1'],
  [[7, 7], '6.9 7.0'],
  [[1, 1], '1.0 1.1'],
  [[3.2, 3.81, 3.5], '3.0 3.5 4.0'],
  [[1.2, 6.9], '1.0 3.0 5.0 7.0'],
])('a chart of %j stays inside the lines %s', (ratings, labels) => {
  const { grid, dots } = layOutChart(history(ratings), 300);
  expect(grid.map(({ label }) => label).join(' ')).toBe(labels);
  for (const { y } of dots) {
    expect(Math.round(y)).toBeGreaterThanOrEqual(PLOT.top);
    expect(Math.round(y)).toBeLessThanOrEqual(PLOT.bottom);
  }
});
