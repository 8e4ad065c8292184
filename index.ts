import { registerRootComponent } from 'expo';
import { createProductionServices } from '@/app/createProductionServices';
import { createRootComponent } from '@/app/createRootComponent';

registerRootComponent(createRootComponent(createProductionServices()));
