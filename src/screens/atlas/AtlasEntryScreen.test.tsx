import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/testServices';
import { loadStores, StoresContext } from '../../stores';
import { AtlasEntryScreen, getAtlasEntryOptions } from './AtlasEntryScreen';

const Stack = createNativeStackNavigator();

test.each([
  { entryId: 'thrift', expectedHeading: 'Thrift' },
  { entryId: 'unknown', expectedHeading: 'This entry could not be read' },
])(
  'as the only route of a stack, entryId $entryId shows $expectedHeading',
  async ({ entryId, expectedHeading }) => {
    const stores = await loadStores(createTestServices());

    await render(
      <StoresContext value={stores}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen
              name="AtlasEntry"
              component={AtlasEntryScreen}
              options={getAtlasEntryOptions}
              initialParams={{ entryId }}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </StoresContext>,
    );

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  },
);
