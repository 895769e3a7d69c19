/** Covers the project's patch of FlashList, in `patches/`. */
import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

jest.useFakeTimers();

const Cell = (props) => <View {...props} testID={`cell-${props.index}`} />;

const List = ({ names }) => (
  <FlashList
    data={names}
    CellRendererComponent={Cell}
    renderItem={({ item }) => <Text>{item}</Text>}
  />
);

test('a layout event that arrives after its row was removed is ignored', () => {
  render(<List names={['Soba', 'Udon', 'Ramen']} />);
  const { onLayout } = screen.getByTestId('cell-2').props;

  screen.rerender(<List names={['Soba']} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })).not.toThrow();
});
