import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTheme } from '../../../shared/hooks/useTheme';
import { fonts, MIN_TOUCH_SIZE, radii, spacing } from '../../../shared/theme';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { picker } = useI18n().strings.apps;
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.accent : colors.border;

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={picker.search}
        placeholder={picker.search}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && (
        <Touchable
          aria-label={picker.clearSearch}
          onPress={() => onChange('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    paddingHorizontal: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    includeFontPadding: false,
    // The border of `field` is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
});
