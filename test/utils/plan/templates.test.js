import { buildTemplate, getTemplateText, hasNameMention } from '../../../src/utils/plan/templates';
import { buildChainFood, buildContent, buildFood, buildStep } from '../../support/planFactories';

describe('buildTemplate', () => {
  it('refers to a food by its edited name', () => {
    const content = buildContent({
      foods: [buildFood("Milo's crackers"), buildChainFood('Straws', "Milo's crackers")],
      steps: [buildStep('Tower', { foodId: "Milo's crackers" })],
    });
    const text = { ...getTemplateText(content), foods: [{ name: 'Crackers' }, { name: 'Straws' }] };

    const template = buildTemplate(content, text);

    expect(template).toMatchObject({
      foods: [{ name: 'Crackers' }, { chainFromName: 'Crackers' }],
      steps: [{ foodName: 'Crackers' }],
    });
    expect(JSON.stringify(template)).not.toContain('Milo');
  });
});

describe('hasNameMention', () => {
  it.each([
    ['Use MILO’s plate', 'Milo B.', true],
    ['Wait for Zoe.', 'Zoë', true],
    ['Same seat', 'Sam', false],
    ['Plan B', 'Milo B.', false],
  ])('tests "%s" for %s as %s', (text, displayName, expected) => {
    expect(hasNameMention(text, displayName)).toBe(expected);
  });
});
