import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { FormPage, KitProvider, Text } from '..';

const Stack = createNativeStackNavigator();
const press = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

function openForm({ dirty, save = async () => {} }) {
  const navigation = createNavigationContainerRef();
  const onSave = () => save().then(() => navigation.goBack());
  render(
    <KitProvider>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List">{() => null}</Stack.Screen>
          <Stack.Screen name="Form">
            {() => (
              <FormPage title="Edit" dirty={dirty} onSave={onSave}>
                <Text>Fields</Text>
              </FormPage>
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </KitProvider>,
  );
  return () => navigation.getCurrentRoute().name;
}

test('an untouched form closes without a question', async () => {
  const route = openForm({ dirty: false });
  await press('Cancel');
  expect(route()).toBe('List');
});

test('changes are discarded only when the user agrees', async () => {
  const route = openForm({ dirty: true });
  await press('Cancel');
  await press('Keep editing');
  expect(route()).toBe('Form');
  await press('Cancel');
  await press('Discard');
  expect(route()).toBe('List');
});

test('a save leaves without a question', async () => {
  const route = openForm({ dirty: true });
  await press('Save');
  expect(route()).toBe('List');
});

test('a failed save says why and still guards the changes', async () => {
  const route = openForm({
    dirty: true,
    save: () => Promise.reject(new Error('No connection.')),
  });
  await press('Save');
  expect(screen.getByText('No connection.')).toBeOnTheScreen();
  await press('Cancel');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  expect(route()).toBe('Form');
});
