import type {PlatformSignIn} from '../services/interfaces';

/** Implemented once per platform, because each links only its own sign-in library. */
export function createPlatformSignIn(googleClientId: string): PlatformSignIn;
