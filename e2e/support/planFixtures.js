import { createActiveProfile } from '../../server/test/support/factories.js';
import { test as baseTest } from './fixtures.js';
import { openPlanEditor } from './planActions.js';

export const test = baseTest.extend({
  /** The editor of the demo patient Milo. */
  async editorPage({ openDemoApp }, provideFixture) {
    const page = await openDemoApp('dana@example.org');
    await openPlanEditor(page);
    await provideFixture(page);
  },

  /** The editor of a patient without a plan, in a clinic without templates. */
  async emptyEditorPage({ server, openApp }, provideFixture) {
    const { clinician } = await createActiveProfile(server);
    const page = await openApp(clinician.user);
    await openPlanEditor(page);
    await provideFixture(page);
  },
});
