import { t } from 'i18next';

import { LEVELS } from '../../constants/levels';
import { getAuthorLabel } from '../entries/authorLabels';
import { formatAverage } from '../progress/summaryTiles';
import { joinDetails } from '../text';
import { getFoodCategory, sortReportFoods } from './foods';
import { html } from './html';
import { describeCalmness, describeDiary, formatReportDate } from './labels';

/** `widthPercentByColumn` is keyed by the strings of `report.columns`; a row is a list of cells. */
function renderTable(widthPercentByColumn, rows) {
  const headers = Object.entries(widthPercentByColumn).map(
    ([column, percent]) =>
      html`<th style="width: ${percent}%">${t(`report.columns.${column}`)}</th>`,
  );
  const renderRow = (cells) =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;

  return html`<table>
    <thead>
      <tr>
        ${headers}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

function renderSection(title, ...content) {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

function renderParagraph(text, className) {
  return html`<p class="${className}">${text}</p>`;
}

function renderLevel(level) {
  return html`<span class="level level-${level}">${level}</span> ${t(`levels.short.${level}`)}`;
}

export function renderPracticeSection({ steps }) {
  const title = t('report.practice.title');
  if (steps.length === 0) {
    return renderSection(title, renderParagraph(t('report.practice.empty')));
  }
  const rows = steps.map((step) => [
    html`<b>${step.title}</b>`,
    step.foodName,
    t('report.practice.doneCell', { replace: step }),
    step.skippedCount,
    step.notRecordedCount,
  ]);
  const columns = { step: 32, food: 23, done: 21, skipped: 10, notRecorded: 14 };
  return renderSection(title, renderTable(columns, rows));
}

export function renderFoodsSection(foods) {
  const title = t('report.foods.title');
  if (foods.length === 0) {
    return renderSection(title, renderParagraph(t('report.foods.empty')));
  }
  const rows = sortReportFoods(foods).map((food) => [
    html`<b>${food.name}</b>`,
    t(`report.foods.categories.${getFoodCategory(food)}`, { level: food.targetLevel }),
    food.offerCount,
    ...[food.firstLevel, food.bestLevel, food.lastLevel].map(renderLevel),
  ]);
  const columns = { food: 29, category: 18, offers: 8, first: 15, best: 15, latest: 15 };
  const legend = joinDetails(...LEVELS.map((level) => `${level} ${t(`levels.full.${level}`)}`));
  return renderSection(
    title,
    renderTable(columns, rows),
    renderParagraph(legend, 'caption legend'),
  );
}

export function renderNewSafeFoodsSection(foods) {
  if (foods.length === 0) {
    return null;
  }
  const labels = foods.map(({ name, date }) => `${name} (${formatReportDate(date)})`);
  return renderSection(t('report.newSafeFoods'), renderParagraph(joinDetails(...labels)));
}

function describeDiaryAuthor({ authorId, authorName, average, entryCount }) {
  return t('report.diary.author', {
    name: getAuthorLabel({ authorName, createdBy: authorId }),
    average: formatAverage(average),
    count: entryCount,
  });
}

export function renderScoresSection({ calmness, diary }) {
  const authorLabels = diary.authors.map(describeDiaryAuthor);
  return renderSection(
    t(`report.scoresTitle.${diary.kind ?? 'caregiverStress'}`),
    renderParagraph(describeCalmness(calmness)),
    renderParagraph(describeDiary(diary)),
    authorLabels.length > 1 && renderParagraph(joinDetails(...authorLabels), 'caption legend'),
  );
}

function describeNoteSource({ source, mealType, stepTitle, authorName }) {
  const sourceLabels = {
    meal: mealType && t(`meals.types.${mealType}`),
    completion: stepTitle,
    diary: t('patient.tabs.diary'),
  };
  return joinDetails(sourceLabels[source], authorName);
}

export function renderNotesSection({ notes, noteCount }) {
  if (notes.length === 0) {
    return null;
  }
  const rows = notes.map((note) => [
    formatReportDate(note.date),
    renderParagraph(describeNoteSource(note), 'muted'),
    renderParagraph(note.text, 'note'),
  ]);
  return renderSection(
    noteCount > notes.length
      ? t('report.notes.truncatedTitle', { count: notes.length, noteCount })
      : t('report.notes.title'),
    renderTable({ date: 15, source: 25, note: 60 }, rows),
  );
}
