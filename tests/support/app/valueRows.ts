import { screen } from '@testing-library/react-native';

/** Returns the `ValueRow` with `label`, whose text content is the label followed by the value. */
export async function findValueRow(label) {
  let element = (await screen.findByText(label)).parent;
  while (!element.props.accessible) element = element.parent;
  return element;
}
