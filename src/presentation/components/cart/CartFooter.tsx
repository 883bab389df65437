import { useNavigation } from '@react-navigation/native';

import type { Quote } from '../../../data/api/generated/types';
import { findParcelProblem } from '../../../domain/cart';
import { formatMoney } from '../../../domain/money';
import { useSignInRequirement } from '../../hooks/useSignInRequirement';
import { Button, Column, Notice, Row, Typography } from '../common';

export function CartFooter({ quote }: { quote: Quote | undefined }) {
  const navigation = useNavigation();
  const requireSignIn = useSignInRequirement();
  return (
    <>
      {quote?.problem && (
        <Notice
          tone="warning"
          message={
            findParcelProblem(quote)?.message ??
            'Change or remove the marked items to check out.'
          }
        />
      )}
      {quote && !quote.problem && (
        <Row accessible gap="md">
          <Column fill>
            <Typography variant="bodyStrong">Subtotal</Typography>
            <Typography variant="caption" color="textSecondary">
              {quote.pricesIncludeVat
                ? 'Incl. VAT, plus shipping'
                : 'Plus shipping and any duties'}
            </Typography>
          </Column>
          <Typography variant="heading">
            {formatMoney(quote.cartTotalMinor, quote.currency)}
          </Typography>
        </Row>
      )}
      <Button
        label="Check out"
        disabled={!quote || quote.problem !== null}
        onPress={() => requireSignIn(() => navigation.navigate('Checkout'))}
        requiresConnection
      />
    </>
  );
}
