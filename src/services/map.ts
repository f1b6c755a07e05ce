import type {ComponentType} from 'react';

export type MapView = ComponentType;
