import '../../../src/locales';
import { buildReportParagraph } from '../../../src/utils/visitReport/paragraph';
import {
  buildEmptyVisitReport,
  buildReportFood,
  buildVisitReport,
} from '../../support/visitReportFactories';

describe('buildReportParagraph', () => {
  it('states the source, period and figures, and omits safe foods and notes', () => {
    const report = buildVisitReport({
      foods: [buildReportFood({ name: 'Pasta', category: 'safe' }), buildReportFood()],
      newSafeFoods: [{ name: 'Banana' }],
    });

    expect(buildReportParagraph(report)).toBe(
      'Family-reported data for Maya, Jan 7, 2027 to Jan 13, 2027 (7 days). ' +
        'Practice: 75% (3 of 4 done, 1 skipped). ' +
        'Foods explored: Carrot (4 offers, first: nearby, best: touched). ' +
        'Became safe: Banana. ' +
        'Mealtime calmness averaged 4.0 of 5 over 9 meals (5 is calmest). ' +
        'Caregiver stress averaged 2.4 of 5 over 5 diary entries (5 is most stressed).',
    );
  });

  it('reports absent data as absent, not as zero', () => {
    expect(buildReportParagraph(buildEmptyVisitReport())).toContain(
      '(7 days). No practice was scheduled. No meals were logged. There were no diary entries.',
    );
  });

  it('reports mood for a self profile', () => {
    const report = buildVisitReport({ diary: { kind: 'selfMood', average: 4, entryCount: 1 } });

    expect(buildReportParagraph(report)).toContain(
      'Mood was 4.0 of 5 in 1 diary entry (5 is best).',
    );
  });

  it('lists the 5 most offered foods and counts the rest', () => {
    const foods = [1, 2, 3, 4, 5, 6, 7].map((offerCount) =>
      buildReportFood({ name: `Food ${offerCount}`, offerCount }),
    );

    const paragraph = buildReportParagraph(buildVisitReport({ foods }));

    expect(paragraph).toContain('Food 3 (3 offers, first: nearby, best: touched); and 2 more.');
  });

  it.each(['{{period}}', '$t(report.title)', '$&'])('keeps the name %s as typed', (displayName) => {
    const paragraph = buildReportParagraph(buildVisitReport({ profile: { displayName } }));

    expect(paragraph).toContain(displayName);
  });
});
