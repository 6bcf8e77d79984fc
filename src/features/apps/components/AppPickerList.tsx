import { useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import type { InstalledApp } from '../../../services/ports';
import { EmptyState } from '../../../shared/components/EmptyState';
import { SCREEN_CONTENT_STYLE } from '../../../shared/components/Screen';
import { useI18n } from '../../../shared/hooks/useI18n';
import { filterApps, groupAppsByCategory } from '../appSections';
import { AppCheckboxRow, CategoryCheckboxRow } from './AppPickerRows';
import { SearchField } from './SearchField';

/** Fills the tallest phone. */
const INITIAL_ROW_COUNT = 20;

interface AppPickerListProps {
  apps: InstalledApp[];
  selectedTokens: ReadonlySet<string>;
  onToggle: (apps: InstalledApp[]) => void;
}

/** During a search, a category's checkbox applies to its matching apps only. */
export function AppPickerList({
  apps,
  selectedTokens,
  onToggle,
}: AppPickerListProps): ReactElement {
  const { picker } = useI18n().strings.apps;
  const [query, setQuery] = useState('');
  const sections = useMemo(() => groupAppsByCategory(filterApps(apps, query)), [apps, query]);

  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      <SectionList
        sections={sections}
        extraData={selectedTokens}
        keyExtractor={(app) => app.token}
        initialNumToRender={INITIAL_ROW_COUNT}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
        renderSectionHeader={({ section }) => (
          <CategoryCheckboxRow
            section={section}
            selectedCount={section.data.filter((app) => selectedTokens.has(app.token)).length}
            onPress={() => onToggle(section.data)}
          />
        )}
        renderItem={({ item: app, index, section }) => (
          <AppCheckboxRow
            app={app}
            isSelected={selectedTokens.has(app.token)}
            isLast={index === section.data.length - 1}
            onPress={() => onToggle([app])}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={picker.noMatchTitle}
            message={picker.noMatchMessage}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
