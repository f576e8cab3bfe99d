/** The dashboard and the Overview on a phone's own components, gestures and screen-reader actions. */
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addMonths, monthOf } from '#rules';
import { roundAxis } from '@/components/charts/geometry';
import { Plot } from '@/components/charts/Plot';
import { buildFirm, foundCompany, see, setUpApp, tap, today } from './support';

// Counts the drawings, and leaves them as they are.
jest.mock('@/components/charts/Plot', () => ({
  Plot: jest.fn(jest.requireActual('@/components/charts/Plot').Plot),
}));

const app = setUpApp();

const MONTH_WIDTH = 25;
const marked = () => screen.getByRole('adjustable').props['aria-valuetext'];

async function giveChartRoom() {
  const layout = { width: 12 * MONTH_WIDTH, height: 200 };
  fireEvent((await screen.findAllByTestId('plot'))[0], 'layout', { nativeEvent: { layout } });
}

test('with no project, zero cards stand over the way to create one', async () => {
  await app.open(await foundCompany(app.url));
  await see('Create your first project.');
  for (const figure of ['netProfit', 'productionValue', 'expenses']) {
    expect(within(screen.getByTestId(figure)).getByText('€0.00')).toBeOnTheScreen();
  }
  await tap('New project');
  await see('Save');
});

test('a drag, a tap and a screen reader move the marker without a new drawing, and open the month', async () => {
  const { owner, expense } = await buildFirm(app.url);
  await owner.post('/expenses', expense({ date: `${addMonths(monthOf(today()), -3)}-05`, amount: '321.00' }));
  await owner.post('/expenses', expense({ amount: '45.00' }));
  await app.open(owner);
  await giveChartRoom();
  expect(marked()).toMatch(/so far: Production value €0.00, Expenses €45.00, Net profit -€45.00$/);
  expect(Plot).toHaveBeenCalled();

  Plot.mockClear();
  const over = (index) => ({ x: (index + 0.5) * MONTH_WIDTH });
  const gesture = (name, events) => act(() => fireGestureHandler(getByGestureTestId(name), events));
  const tapOver = (index) =>
    gesture('chart-tap', [{ state: State.BEGAN }, { state: State.ACTIVE, ...over(index) }]);
  gesture('chart-drag', [{ state: State.BEGAN }, { state: State.ACTIVE }, over(10), over(9), over(8)]);
  expect(marked()).toMatch(/Expenses €321.00/);
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(marked()).toMatch(/Expenses €0.00/);
  tapOver(8);
  expect(marked()).toMatch(/Expenses €321.00/);
  expect(Plot).not.toHaveBeenCalled();

  tapOver(8);
  await tap(/^Mill Lane: Production value €0.00, Expenses €321.00/);
  await tap(/^Foundations: /);
  await tap(/^Material, Foundations/);
  await see('Olga Owner');
});

test('a firm whose work lies years back reaches it in one tap', async () => {
  const { owner, expense } = await buildFirm(app.url);
  await owner.post('/expenses', expense({ date: '2009-07-14', amount: '640.00' }));
  await app.open(owner);
  await tap('Table', 'radio');
  await tap('Go to the last activity: July 2009');
  await tap('July 2009: Production value €0.00, Expenses €640.00, Net profit -€640.00');
  expect(within(await screen.findByTestId('month-figures')).getByText('€640.00')).toBeOnTheScreen();
});

test('the Overview names what the stages lack, and of many stages shows the biggest overspend first', async () => {
  const stages = Array.from({ length: 12 }, (_, at) => ({
    name: `Floor ${at + 1}`,
    contractValue: 8000,
    budget: 1000,
  }));
  const firm = await buildFirm(app.url, { stages });
  await firm.owner.post('/expenses', firm.expense({ stageId: firm.stages[11].id, amount: '1250.00' }));
  await app.open(firm.owner);
  await tap('Mill Lane · Floor 12: 125% of budget, €250.00 over');

  await see(/The stages add up to €4,000.00 less than the contract value/);
  const rows = await screen.findAllByRole('button', { name: /^Floor \d+: / });
  expect(rows).toHaveLength(8);
  expect(rows[0]).toHaveAccessibleName('Floor 12: €1,250.00, of €1,000.00, €250.00 over, 0% done');
  await giveChartRoom();
  expect(marked()).toMatch(/^Likely at completion: Production value €100,000.00, .* Final cost, high €/);
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(marked()).toBe(
    'Up to today: Production value €0.00, Expenses €1,250.00, Budget €80,000.00, Contract value €100,000.00',
  );
});

test('an axis has a few round, evenly spaced ticks that hold zero and every value', () => {
  const sizes = [0, 1, 3, 7, 99, 101, 26_000, 1_234_567, 99_999_999_999];
  for (const [low, high] of sizes.flatMap((loss) => sizes.map((gain) => [-loss, gain]))) {
    const { ticks, bottom, top } = roundAxis([low, high]);
    const step = ticks[1] - ticks[0];
    expect(String(step)).toMatch(/^[125]0*$/);
    expect(ticks.map((tick) => tick - ticks[0])).toEqual(ticks.map((_, index) => index * step));
    expect([ticks.includes(0), bottom <= low, top >= high, ticks.length <= 6]).not.toContain(false);
  }
});

test('a small loss does not take a whole step of the axis', () => {
  expect(roundAxis([-15, 2570])).toEqual({ ticks: [0, 1000, 2000, 3000], bottom: -15, top: 3000 });
  expect(roundAxis([-800, 2570]).ticks[0]).toBe(-1000);
});
