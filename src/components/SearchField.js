import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ placeholder, value, onChangeText, style }) {
  const { t } = useTranslation();
  const clearButton = value !== '' && (
    <IconButton
      icon={XIcon}
      variant="quiet"
      label={t('clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon={SearchIcon}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={clearButton}
      style={style}
    />
  );
}
