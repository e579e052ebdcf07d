import { listTickedStepIds, toggleTick } from './checklistTicks';

test('toggleTick adds a tick and keeps those of other checklists', () => {
  expect(toggleTick({ racking: ['wash'] }, 'bottling', 'corks')).toEqual({
    racking: ['wash'],
    bottling: ['corks'],
  });
});

test('toggleTick removes an existing tick', () => {
  expect(toggleTick({ racking: ['wash', 'seal'] }, 'racking', 'wash')).toEqual({
    racking: ['seal'],
  });
});

test('listTickedStepIds ignores a stored id that is not a step', () => {
  const checklist = { id: 'racking', steps: [{ id: 'wash' }, { id: 'seal' }] };
  expect(listTickedStepIds({ racking: ['removed', 'seal'] }, checklist)).toEqual(['seal']);
});
