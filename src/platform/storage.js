import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const DATABASE_NAME = 'brim';

export function createStorageService() {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getAllKeys: () => database.getAllKeys(),
    getMany: keys => database.getMany(keys),
    setMany: entries => database.setMany(entries),
    removeMany: keys => database.removeMany(keys),
  };
}
