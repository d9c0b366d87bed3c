import { t } from 'i18next';

import { joinDetails } from '../text';
import { html } from './html';
import { buildReportTiles, formatReportDate, formatReportPeriod } from './labels';
import {
  renderFoodsSection,
  renderNewSafeFoodsSection,
  renderNotesSection,
  renderPracticeSection,
  renderScoresSection,
} from './sections';
import { renderPageFooter, REPORT_STYLESHEET } from './stylesheet';

function formatPlanVersions(planVersions) {
  if (planVersions.length === 0) {
    return null;
  }
  return t('report.planVersions', {
    count: planVersions.length,
    first: planVersions[0].version,
    last: planVersions.at(-1).version,
  });
}

function renderTile({ tone, value, label }) {
  return html`<div class="tile tone-${tone}"><strong>${value ?? '—'}</strong>${label}</div>`;
}

/** Returns the printable HTML of a GET /reports/visit response, with every value escaped. */
export function buildReportDocument({ report, clinicName, creationDate, hasNotes }) {
  const { displayName, ageBand } = report.profile;
  const details = joinDetails(
    t(`patient.ageBands.${ageBand}`),
    formatReportPeriod(report),
    formatPlanVersions(report.planVersions),
  );

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${joinDetails(t('report.title'), displayName)}</title>
        ${REPORT_STYLESHEET}
        ${renderPageFooter(joinDetails(displayName, formatReportPeriod(report)))}
      </head>
      <body>
        <header>
          <p class="masthead"><span>${t('report.title')}</span><span>${clinicName}</span></p>
          <h1>${displayName}</h1>
          <p class="muted">${details}</p>
          <p class="caption">${t('report.created', { date: formatReportDate(creationDate) })}</p>
        </header>
        <p class="caption notice">${t('report.sourceNotice')}</p>
        <div class="tiles">${buildReportTiles(report).map(renderTile)}</div>
        ${[
          renderPracticeSection(report.practice),
          renderFoodsSection(report.foods),
          renderNewSafeFoodsSection(report.newSafeFoods),
          renderScoresSection(report),
          hasNotes && renderNotesSection(report),
        ]}
      </body>
    </html>`.markup;
}
