import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString, projectID } from 'firebase-functions/params';

import { RATE_LIMITS } from '@/domain/core/rate-limits';

import { createFunctions } from './create-functions';
import { createHttpPushSender } from './gateways/push-sender';
import { createHttpSmsSender } from './gateways/sms-sender';

const REGION = 'us-central1';

const phoneCodeSecret = defineSecret('PHONE_CODE_SECRET');
const smsGatewaySecret = defineSecret('SMS_GATEWAY_SECRET');
const pushGatewaySecret = defineSecret('PUSH_GATEWAY_SECRET');
const smsGatewayUrl = defineString('SMS_GATEWAY_URL', { default: '' });
const pushGatewayUrl = defineString('PUSH_GATEWAY_URL', { default: '' });
const smsDailyLimit = defineInt('SMS_DAILY_LIMIT', { default: RATE_LIMITS.sms_total.maxCount });

setGlobalOptions({
  region: REGION,
  // Every instance loads sharp and serves up to 80 requests, which can each hold a photo or tiles.
  memory: '512MiB',
  secrets: [phoneCodeSecret, smsGatewaySecret, pushGatewaySecret],
});
const app = initializeApp();

// Cloud Functions names each function after its key in the CommonJS exports.
module.exports = createFunctions(async () => ({
  db: getFirestore(app),
  auth: getAuth(app),
  now: Date.now(),
  mediaBaseUrl: `https://${REGION}-${projectID.value()}.cloudfunctions.net/serveMedia`,
  phoneCodeSecret: phoneCodeSecret.value(),
  smsDailyLimit: smsDailyLimit.value(),
  smsSender: smsGatewayUrl.value()
    ? createHttpSmsSender({ url: smsGatewayUrl.value(), secret: smsGatewaySecret.value() })
    : null,
  pushSender: pushGatewayUrl.value()
    ? createHttpPushSender({ url: pushGatewayUrl.value(), secret: pushGatewaySecret.value() })
    : null,
}));
