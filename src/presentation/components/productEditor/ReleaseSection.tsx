import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { formatDateTime } from '../../../domain/dates';
import type { ProductFormValues } from '../../../domain/forms/productForm';
import { joinDetails } from '../../../domain/text';
import { spacing } from '../../theme';
import {
  Divider,
  Icon,
  IconCircle,
  ListRow,
  Touchable,
  useScrollIntoView,
} from '../common';
import { DateTimeField, TextField } from '../forms';
import { useIsBasicTier } from './useIsBasicTier';

const FIELD_NAMES = ['releaseAt', 'purchaseLimit', 'editionSize'] as const;

interface ReleaseSectionProps {
  isEditionSizeLocked: boolean;
}

/** Starts collapsed, and stays expanded while one of its fields has an error. */
export function ReleaseSection({ isEditionSizeLocked }: ReleaseSectionProps) {
  const { errors } = useFormState<ProductFormValues>({ name: FIELD_NAMES });
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && FIELD_NAMES.some(name => errors[name])) {
    setIsExpanded(true);
  }

  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useEffect(() => {
    if (isExpanded) {
      scrollIntoView(viewRef.current);
    }
  }, [isExpanded, scrollIntoView]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.section}>
      <Divider />
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ReleaseSummary isExpanded={isExpanded} />
      </Touchable>
      {isExpanded && (
        <ReleaseFields isEditionSizeLocked={isEditionSizeLocked} />
      )}
    </View>
  );
}

function ReleaseSummary({ isExpanded }: { isExpanded: boolean }) {
  const { control } = useFormContext<ProductFormValues>();
  const isBasic = useIsBasicTier();
  const [releaseAt, purchaseLimit, editionSize] = useWatch({
    control,
    name: FIELD_NAMES,
  });
  const summary = joinDetails(
    releaseAt && formatDateTime(releaseAt),
    purchaseLimit && `${purchaseLimit} per fan`,
    isBasic && editionSize && `Edition of ${editionSize}`,
  );
  return (
    <ListRow
      title="Make it a drop"
      subtitle={summary || 'Release time, limit per fan, numbered edition'}
      leading={<IconCircle icon={Sparkles} />}
      trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
    />
  );
}

function ReleaseFields({ isEditionSizeLocked }: ReleaseSectionProps) {
  const { control } = useFormContext<ProductFormValues>();
  const isBasic = useIsBasicTier();
  return (
    <>
      <DateTimeField
        control={control}
        name="releaseAt"
        label="Release time"
        placeholder="As soon as it's published"
        hint="Fans see a countdown until then."
      />
      <TextField
        control={control}
        name="purchaseLimit"
        label="Limit per fan"
        placeholder="No limit"
        keyboardType="number-pad"
      />
      {isBasic && (
        <TextField
          control={control}
          name="editionSize"
          label="Edition size"
          placeholder="Not numbered"
          keyboardType="number-pad"
          readOnly={isEditionSizeLocked}
          hint={
            isEditionSizeLocked
              ? "Fans have ordered from this edition, so its size can't change."
              : 'Each item sold gets its own number, like No. 17 of 200.'
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
