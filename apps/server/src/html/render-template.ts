import path from 'node:path';
import { DARK_COLORS, LIGHT_COLORS } from '@shoe-repair/domain/color-tokens';
import { getTextDirection, type Language } from '@shoe-repair/domain/language';
import { Eta } from 'eta';

const eta = new Eta({ views: path.join(import.meta.dirname, 'templates'), cache: true });

/** Renders `templates/{templateName}.eta`. `<%= %>` escapes its value as HTML text. */
export function renderTemplate(templateName: string, language: Language, values: object): string {
  return eta.render(templateName, {
    language,
    direction: getTextDirection(language),
    colors: LIGHT_COLORS,
    darkColors: DARK_COLORS,
    ...values,
  });
}
