import { listConflicts, mergeContents } from '../../../src/utils/plan/merge';
import { buildContent, buildFood, buildStep } from '../../support/planFactories';

const FIRST_STEP = buildStep('first');
const SECOND_STEP = buildStep('second');
const LOCAL_EDIT = { ...FIRST_STEP, title: 'local' };
const REMOTE_EDIT = { ...FIRST_STEP, title: 'remote' };

function buildContents(localFields, remoteFields) {
  const base = buildContent({
    routineText: 'base',
    foods: [buildFood('Carrot')],
    steps: [FIRST_STEP, SECOND_STEP],
  });
  return { base, local: { ...base, ...localFields }, remote: { ...base, ...remoteFields } };
}

describe('listConflicts', () => {
  it.each([
    ['edits of different items', { routineText: 'local' }, { steps: [REMOTE_EDIT] }, []],
    ['identical edits', { routineText: 'same ' }, { routineText: 'same' }, []],
    [
      'different routine texts',
      { routineText: 'local' },
      { routineText: 'remote' },
      ['routineText'],
    ],
    ['different edits of a step', { steps: [LOCAL_EDIT] }, { steps: [REMOTE_EDIT] }, ['first']],
    [
      'an edit and a removal',
      { foods: [buildFood('Carrot', { targetLevel: 5 })] },
      { foods: [] },
      ['Carrot'],
    ],
  ])('compares %s', (title, localFields, remoteFields, expectedIds) => {
    const conflicts = listConflicts(buildContents(localFields, remoteFields));

    expect(conflicts.map((conflict) => conflict.id)).toEqual(expectedIds);
  });
});

describe('mergeContents', () => {
  it.each([
    [
      'additions of both sides',
      [FIRST_STEP, SECOND_STEP, buildStep('local')],
      [FIRST_STEP, SECOND_STEP, buildStep('remote')],
      ['first', 'second', 'remote', 'local'],
    ],
    ['removals of both sides', [FIRST_STEP], [SECOND_STEP], []],
    [
      'a local reorder and a remote edit',
      [SECOND_STEP, FIRST_STEP],
      [REMOTE_EDIT, SECOND_STEP],
      ['second', 'remote'],
    ],
    [
      'a local edit and a remote reorder',
      [LOCAL_EDIT, SECOND_STEP],
      [SECOND_STEP, FIRST_STEP],
      ['second', 'local'],
    ],
    [
      'the edit of a step that the other side removed',
      [SECOND_STEP],
      [REMOTE_EDIT, SECOND_STEP],
      ['remote', 'second'],
    ],
  ])('keeps %s', (title, localSteps, remoteSteps, expectedTitles) => {
    const { steps } = mergeContents(buildContents({ steps: localSteps }, { steps: remoteSteps }));

    expect(steps.map((step) => step.title)).toEqual(expectedTitles);
  });

  it.each([
    ['local', 'local'],
    ['remote', 'remote'],
    ['both', 'remote\n\nlocal'],
  ])('resolves the routine text as %s', (resolution, expectedText) => {
    const contents = buildContents({ routineText: 'local' }, { routineText: 'remote' });

    const content = mergeContents(contents, { resolutionsById: { routineText: resolution } });

    expect(content.routineText).toBe(expectedText);
  });

  it('keeps both edits of a step by default, the local one under a new seriesId', () => {
    const contents = buildContents({ steps: [LOCAL_EDIT] }, { steps: [REMOTE_EDIT] });

    const { steps } = mergeContents(contents, { createSeriesId: () => 'copy' });

    expect(steps).toMatchObject([
      { seriesId: 'first', title: 'remote' },
      { seriesId: 'copy', title: 'local' },
    ]);
  });
});
