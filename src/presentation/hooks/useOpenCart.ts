import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the cart, or goes back to it if it is already in the stack. */
export function useOpenCart(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Cart', undefined, { pop: true });
}
