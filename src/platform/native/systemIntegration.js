import { requireOptionalNativeModule } from 'expo';

/** The functions of modules/system-integration/ios. Null on Android, which needs none of them. */
export const systemIntegration = requireOptionalNativeModule('SystemIntegration');
