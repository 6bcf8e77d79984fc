import { createAppLifecycle } from '../appLifecycle';
import { mockAppState } from './mockAppState';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('starts in state %s with isForeground %s', (state, expected) => {
  mockAppState(state);

  expect(createAppLifecycle().isForeground()).toBe(expected);
});

it.each([
  { states: ['inactive', 'active'], expected: [] },
  { states: ['inactive', 'background', 'inactive', 'active'], expected: [false, true] },
] as const)('reports $expected for the states $states', ({ states, expected }) => {
  const changeState = mockAppState('active');
  const listener = jest.fn();
  createAppLifecycle().subscribe(listener);

  states.forEach((state) => changeState(state));

  expect(listener.mock.calls.flat()).toEqual(expected);
});
