import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { KitProvider, PickerModal } from '..';

const options = [
  { id: 'zoe', title: 'Zoë Adler', subtitle: 'Camera' },
  { id: 'sam', title: 'Sam Okafor', subtitle: 'Sound' },
];

function openPicker(props = {}) {
  const onChange = jest.fn();
  render(
    <PickerModal
      visible
      title="Crew"
      value={null}
      onClose={() => {}}
      {...{ options, onChange }}
      {...props}
    />,
    { wrapper: KitProvider },
  );
  return onChange;
}

const search = text =>
  fireEvent.changeText(screen.getByLabelText('Search'), text);
const press = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

test('search ignores case, accents and word order', async () => {
  const onChange = openPicker();
  search('camera ZOE');
  expect(screen.getAllByRole('radio')).toHaveLength(1);
  await press('radio', /Zoë/);
  expect(onChange).toHaveBeenCalledWith('zoe');
});

test('several choices survive a search and are given on Done', async () => {
  const onChange = openPicker({ multiple: true, value: ['zoe'] });
  search('sam');
  await press('checkbox', /Sam/);
  expect(onChange).not.toHaveBeenCalled();
  await press('button', 'Done');
  expect(onChange).toHaveBeenCalledWith(['zoe', 'sam']);
});

test('only a new name can be created, and it is then chosen', async () => {
  const onChange = openPicker({ onCreate: async name => `id of ${name}` });
  search('sam okafor');
  expect(screen.queryByText(/Create/)).toBeNull();
  search(' Ida ');
  await press('button', 'Create “Ida”');
  expect(onChange).toHaveBeenCalledWith('id of Ida');
});
