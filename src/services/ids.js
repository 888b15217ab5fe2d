import { uuid } from 'expo-modules-core';

export const newId = () => uuid.v4();
