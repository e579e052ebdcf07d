import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SUGGESTED_INGREDIENTS,
  type CategorizedIngredient,
} from '../../domain/additions/ingredients';
import { matchesSearchQuery } from '../../domain/search';
import { Chip, ChipRow } from '../common/Chip';

interface IngredientSuggestionsProps {
  /** The text of the ingredient field. */
  query: string;
  onSelect(suggestion: CategorizedIngredient): void;
}

/** Shows the suggestions that complete `query`, or all of them when none does. */
export function IngredientSuggestions({
  query,
  onSelect,
}: IngredientSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const suggestions = SUGGESTED_INGREDIENTS.map(({ id, category }) => ({
    ingredient: t(`additions.ingredients.${id}`),
    category,
  }));
  const isComplete = suggestions.some(({ ingredient }) => ingredient === query);
  const matches = suggestions.filter(({ ingredient }) => matchesSearchQuery(ingredient, query));

  return (
    <ChipRow isScrollable>
      {(isComplete || matches.length === 0 ? suggestions : matches).map(suggestion => (
        <Chip
          key={suggestion.ingredient}
          role="button"
          label={suggestion.ingredient}
          isSelected={suggestion.ingredient === query}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
