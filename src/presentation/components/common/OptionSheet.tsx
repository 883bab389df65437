import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { joinDetails, matchesSearchText } from '../../../domain/text';
import { sizes, spacing } from '../../theme';
import { Icon, IconCircle } from './Icon';
import { ListRow } from './ListRow';
import { SearchInput } from './SearchInput';
import { Sheet, SheetHeader, SheetModal } from './Sheet';
import { StatusView } from './StatusView';
import { Touchable } from './Touchable';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

export interface Option<Value extends string> {
  value: Value;
  label: string;
  description?: string | null;
  icon?: LucideIcon;
  disabled?: boolean;
}

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Picks one option and closes. A long list gets a search input. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  function renderOption(option: Option<Value>) {
    if (option.disabled) {
      return <DisabledOption key={option.value} {...option} />;
    }
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      >
        <ListRow
          title={option.label}
          titleColor={isSelected ? 'primaryText' : 'text'}
          subtitle={option.description}
          leading={option.icon && <IconCircle icon={option.icon} />}
          trailing={
            isSelected ? (
              <Icon icon={CircleCheck} color="primaryText" />
            ) : (
              <Icon icon={Circle} color="textSecondary" />
            )
          }
        />
      </Touchable>
    );
  }

  return options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH ? (
    <SheetModal isTall onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      <SearchableOptions options={options} renderOption={renderOption} />
    </SheetModal>
  ) : (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">{options.map(renderOption)}</View>
    </Sheet>
  );
}

/** Not dimmed like a disabled Touchable, because its description gives the reason. */
function DisabledOption({ label, description, icon }: Option<string>) {
  return (
    <View accessible role="radio" aria-checked={false} aria-disabled>
      <ListRow
        title={label}
        titleColor="textSecondary"
        subtitle={description}
        leading={icon && <IconCircle icon={icon} tone="neutral" />}
      />
    </View>
  );
}

interface SearchableOptionsProps<Value extends string> {
  options: readonly Option<Value>[];
  renderOption(option: Option<Value>): ReactElement;
}

function SearchableOptions<Value extends string>({
  options,
  renderOption,
}: SearchableOptionsProps<Value>) {
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ label, description, value }) =>
    matchesSearchText(joinDetails(label, description, value), searchText),
  );
  return (
    <>
      <SearchInput
        label="Search"
        value={searchText}
        onChangeText={setSearchText}
      />
      <BottomSheetFlatList
        data={matchingOptions}
        keyExtractor={option => option.value}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <StatusView
            icon={SearchX}
            tone="neutral"
            title="No matches"
            message="Try another spelling."
          />
        }
        initialNumToRender={MAX_OPTION_COUNT_WITHOUT_SEARCH}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.list,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.screenMargin },
});
