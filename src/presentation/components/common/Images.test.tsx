import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { Icon } from './Icon';
import { Avatar, Thumbnail } from './Images';

const MISSING_URL = 'https://example.com/missing.jpg';

// The images are decorative, so they have no role or label to query.
function failImageLoad() {
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
}

it('shows initials when an avatar fails to load', () => {
  render(<Avatar name="Harbor Lights" url={MISSING_URL} />);

  failImageLoad();

  expect(
    screen.getByText('HL', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('shows the placeholder icon when a thumbnail fails to load', () => {
  render(<Thumbnail url={MISSING_URL} />);

  failImageLoad();

  expect(screen.UNSAFE_queryAllByType(Icon)).toHaveLength(1);
});

it('loads a new url after another has failed', () => {
  render(<Thumbnail url={MISSING_URL} />);
  failImageLoad();

  screen.rerender(<Thumbnail url="https://example.com/tee.jpg" />);

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: 'https://example.com/tee.jpg',
  });
});
