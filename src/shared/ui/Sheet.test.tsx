import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ThemeProvider } from '../theme/ThemeProvider';
import { Sheet } from './Sheet';
import { SheetBackground } from './SheetBackground';

jest.mock('@gorhom/bottom-sheet', () => ({ BottomSheetModal: jest.fn(() => null) }));

const { BottomSheetModal } = jest.requireMock('@gorhom/bottom-sheet');
const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

const renderOpenSheet = () => {
  const onClose = jest.fn();
  const navigation = createNavigationContainerRef();
  const createTree = isOpen => (
    <ThemeProvider preference="light">
      <NavigationContainer ref={navigation}>
        <SheetBackground>
          <Stack.Navigator>
            <Stack.Screen name="First">
              {() => (
                <>
                  <Text>Background</Text>
                  <Sheet title="Title" isOpen={isOpen} onClose={onClose} />
                </>
              )}
            </Stack.Screen>
            <Stack.Screen name="Second" component={EmptyScreen} />
          </Stack.Navigator>
        </SheetBackground>
      </NavigationContainer>
    </ThemeProvider>
  );
  render(createTree(true));
  return { onClose, navigation, removeSheet: () => screen.rerender(createTree(false)) };
};

const dismissInLibrary = () => BottomSheetModal.mock.lastCall[0].onDismiss();

test('hides the screen from screen readers while it is open', () => {
  renderOpenSheet();

  expect(screen.queryByText('Background')).toBeNull();
});

test('returns the screen to screen readers when it closes', () => {
  renderOpenSheet().removeSheet();

  expect(screen.getByText('Background')).toBeOnTheScreen();
});

test('closes when another screen opens', () => {
  const { onClose, navigation } = renderOpenSheet();

  act(() => navigation.navigate('Second'));

  expect(onClose).toHaveBeenCalled();
});

test('reports a dismissal by the user', () => {
  const { onClose } = renderOpenSheet();

  dismissInLibrary();

  expect(onClose).toHaveBeenCalled();
});

test('ignores the dismissal that follows its unmount', () => {
  const { onClose, removeSheet } = renderOpenSheet();
  removeSheet();

  dismissInLibrary();

  expect(onClose).not.toHaveBeenCalled();
});
