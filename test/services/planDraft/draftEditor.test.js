import { getPlanDraft } from '../../../src/api/plans';
import '../../../src/locales';
import { createDraftEditor } from '../../../src/services/planDraft/draftEditor';
import { getSaveStatus } from '../../../src/services/planDraft/draftState';
import { createDraft, createPlanFixture, findSavedDraft } from '../../support/planFactories';
import { delayResponses, dropResponses, failRequests } from '../../support/serverFaults';
import { createTestClient, listRequests } from '../../support/testServer';

const SAVE_ROUTE = 'PUT /plans/draft';

async function createEditorFixture() {
  const fixture = createPlanFixture();
  const { server, user, profile } = fixture;
  const client = createTestClient(server, user);
  const fetchDraft = () => getPlanDraft(client, { profileId: profile.id });
  const editor = createDraftEditor({ client, draft: await fetchDraft(), onDraftSaved: () => {} });

  return {
    ...fixture,
    editor,
    fetchDraft,
    stopAutosave: editor.startAutosave(),
    typeText: (routineText) => editor.updateContent((content) => ({ ...content, routineText })),
    listSentTexts: () => listRequests(server, SAVE_ROUTE).map(({ body }) => body.routineText),
  };
}

describe('autosave', () => {
  it('sends consecutive edits in one request', async () => {
    const { typeText, listSentTexts } = await createEditorFixture();

    typeText('first');
    typeText('second');
    await jest.runAllTimersAsync();

    expect(listSentTexts()).toEqual(['second']);
  });

  it('saves an edit that is made while a request is in flight', async () => {
    const fixture = await createEditorFixture();
    const releaseResponses = delayResponses(fixture.server, SAVE_ROUTE);
    fixture.typeText('first');
    await jest.runAllTimersAsync();

    fixture.typeText('second');
    releaseResponses();
    await jest.runAllTimersAsync();

    expect(findSavedDraft(fixture)).toMatchObject({ routineText: 'second', revision: 3 });
  });

  it('resends the body of a lost response before newer text', async () => {
    const { server, editor, fetchDraft, typeText, listSentTexts } = await createEditorFixture();
    const endFault = dropResponses(server, SAVE_ROUTE);
    typeText('first');
    await editor.saveDraft();
    endFault();

    typeText('second');
    await editor.receiveDraft(await fetchDraft());
    await jest.runAllTimersAsync();

    expect(listSentTexts()).toEqual(['first', 'first', 'second']);
    expect(getSaveStatus(editor.getState())).toBe('saved');
  });

  it.each([
    [503, 'saved'],
    [400, 'error'],
  ])('after a %i ends with the status %s', async (status, expectedStatus) => {
    const { server, editor, typeText } = await createEditorFixture();
    const endFault = failRequests(server, SAVE_ROUTE, { status, code: 'unknown' });
    typeText('first');
    await editor.saveDraft();

    endFault();
    await jest.runAllTimersAsync();

    expect(getSaveStatus(editor.getState())).toBe(expectedStatus);
  });

  it('sends no routine text over 4,000 characters', async () => {
    const { editor, typeText, listSentTexts } = await createEditorFixture();

    typeText('a'.repeat(4001));
    await jest.runAllTimersAsync();

    expect(listSentTexts()).toEqual([]);
    expect(getSaveStatus(editor.getState())).toBe('invalid');
  });

  it('sends nothing after it is stopped', async () => {
    const { stopAutosave, typeText, listSentTexts } = await createEditorFixture();
    typeText('first');

    stopAutosave();
    await jest.runAllTimersAsync();

    expect(listSentTexts()).toEqual([]);
  });
});

describe('concurrent edits', () => {
  it('merges and saves after a 409 when the edits do not overlap', async () => {
    const fixture = await createEditorFixture();
    createDraft(fixture, { steps: [] });

    fixture.typeText('local');
    await jest.runAllTimersAsync();

    expect(findSavedDraft(fixture)).toMatchObject({ routineText: 'local', steps: [] });
  });

  it('overwrites neither text after a 409 when the edits overlap', async () => {
    const fixture = await createEditorFixture();
    createDraft(fixture, { routineText: 'remote' });

    fixture.typeText('local');
    await jest.runAllTimersAsync();

    expect(fixture.editor.getState().content.routineText).toBe('local');
    expect(findSavedDraft(fixture).routineText).toBe('remote');
  });

  it('ignores a fetched draft that is older than its last save', async () => {
    const { editor, fetchDraft, typeText } = await createEditorFixture();
    const staleDraft = await fetchDraft();
    typeText('local');
    await editor.saveDraft();

    await editor.receiveDraft(staleDraft);

    expect(editor.getState().content.routineText).toBe('local');
  });

  it('detects a conflict with a draft that arrived while merges were suspended', async () => {
    const fixture = await createEditorFixture();
    const resumeMerges = fixture.editor.suspendMerges();
    createDraft(fixture, { routineText: 'remote' });
    await fixture.editor.receiveDraft(await fixture.fetchDraft());

    fixture.typeText('local');
    resumeMerges();

    expect(getSaveStatus(fixture.editor.getState())).toBe('conflict');
  });
});

describe('publishDraft', () => {
  it('saves unsaved edits first', async () => {
    const { editor, typeText } = await createEditorFixture();
    typeText('local');

    const plan = await editor.publishDraft(editor.getState().content);

    expect(plan).toMatchObject({ status: 'active', version: 2, routineText: 'local' });
  });

  it('returns the same version when retried after a lost response', async () => {
    const { server, editor, typeText } = await createEditorFixture();
    typeText('local');
    const endFault = dropResponses(server, 'POST /plans/publish');
    await editor.publishDraft(editor.getState().content).catch(endFault);

    const plan = await editor.publishDraft(editor.getState().content);

    expect(plan.version).toBe(2);
  });

  it('does not publish changes that were merged after the review', async () => {
    const fixture = await createEditorFixture();
    const { editor } = fixture;
    fixture.typeText('local');
    const reviewedContent = editor.getState().content;
    createDraft(fixture, { steps: [] });
    await editor.saveDraft();

    const plan = await editor.publishDraft(reviewedContent);

    expect(plan).toBeNull();
    expect(listRequests(fixture.server, 'POST /plans/publish')).toEqual([]);
  });
});
