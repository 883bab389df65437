import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextBox } from './TextBox';

interface SearchInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

/** Spans the screen and includes its own margin. */
export function SearchInput({ label, value, onChangeText }: SearchInputProps) {
  return (
    <View style={styles.container}>
      <TextBox
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        leading={
          <Icon icon={Search} color="textSecondary" size={sizes.smallIcon} />
        }
        trailing={
          value !== '' && (
            <IconButton
              icon={X}
              label="Clear"
              onPress={() => onChangeText('')}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingBottom: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
});
