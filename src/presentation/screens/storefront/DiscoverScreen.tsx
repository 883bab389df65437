import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
  findStorefrontLink,
  type StorefrontLink,
} from '../../../domain/storefrontLinks';
import {
  Card,
  MenuRow,
  Screen,
  ScrollContent,
  SearchInput,
} from '../../components/common';
import { ShopResults } from '../../components/discover/ShopResults';
import { useDebouncedText } from '../../hooks/useDebouncedText';

export function DiscoverScreen() {
  const navigation = useNavigation();
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedText(inputText.trim());
  const typedLink = findStorefrontLink(inputText);

  function openLink({ productId, ...shopParams }: StorefrontLink) {
    Keyboard.dismiss();
    setInputText('');
    if (productId) {
      navigation.navigate('Product', { ...shopParams, productId });
    } else {
      navigation.navigate('Shop', shopParams);
    }
  }

  function handleChangeText(text: string) {
    const link = findStorefrontLink(text);
    // A link that is being typed matches before its slug is complete.
    const isPasted = text.length > inputText.length + 1 && !typedLink;
    if (link && isPasted) {
      openLink(link);
    } else {
      setInputText(text);
    }
  }

  return (
    <Screen title="Discover">
      <SearchInput
        label="Search or paste a link"
        value={inputText}
        onChangeText={handleChangeText}
      />
      {typedLink ? (
        <ScrollContent>
          <Card variant="rows">
            <MenuRow
              icon={Link}
              title="Open this link"
              onPress={() => openLink(typedLink)}
            />
          </Card>
        </ScrollContent>
      ) : (
        <ShopResults searchText={searchText} />
      )}
    </Screen>
  );
}
