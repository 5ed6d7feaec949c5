import * as fc from 'fast-check';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270107) });
