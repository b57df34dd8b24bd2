import type {Services} from '../services/interfaces';
import {createRequiredContext} from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('Services');
