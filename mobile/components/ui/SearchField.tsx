import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { ContentWidth } from './grid-context';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** The search box above a list. */
export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const isOnPage = use(ContentWidth) !== undefined;
  return (
    <View style={isOnPage && styles.short}>
      <TextField
        hideLabel
        role="searchbox"
        icon="search"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={value !== '' && <IconButton bare icon="x" label={t('ui.clear')} onPress={() => onChangeText('')} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  short: { width: size.search },
});
