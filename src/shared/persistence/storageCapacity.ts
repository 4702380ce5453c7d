import { Platform } from 'react-native';

/** The limit on all values together. Android caps the database, with its overhead, at 6 MiB. */
export const STORAGE_CAPACITY_BYTES = Platform.OS === 'android' ? 6_000_000 : Infinity;
