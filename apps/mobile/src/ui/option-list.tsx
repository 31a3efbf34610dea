import { LegendList } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import { normalizeSearchText } from '@shoe-repair/domain/search-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from './empty-state';
import { SearchField } from './search-field';
import { SCREEN_MARGIN, SPACING } from './tokens';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

function filterOptions<Value>(options: readonly Option<Value>[], query: string) {
  const normalizedQuery = normalizeSearchText(query);
  return options.filter(({ value, label, description }) =>
    normalizeSearchText([label, description, value].join(' ')).includes(normalizedQuery),
  );
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

/** A search field above a virtualized list. It fills the height of its parent. */
export function OptionList<Value extends string | number>({
  options,
  renderOption,
}: OptionListProps<Value>) {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t`Search`} value={query} onChangeText={setQuery} />
      </View>
      <LegendList
        data={filterOptions(options, query)}
        extraData={renderOption}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        estimatedItemSize={56}
        recycleItems
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t`Nothing found`}
            message={t`Check the spelling or try a shorter word.`}
          />
        }
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  list: { flex: 1 },
});
