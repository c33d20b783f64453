import { AwsClient } from 'aws4fetch';
import { randomUUID } from 'node:crypto';

/** Makes an empty bucket in the test store, and returns the settings that point a server at it. */
export async function createBucket() {
  const env = {
    S3_ENDPOINT: process.env.TEST_S3_ENDPOINT!,
    S3_BUCKET: `test-${randomUUID()}`,
    S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID!,
    S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY!,
  };
  const client = new AwsClient({
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
    service: 's3',
    region: 'us-east-1',
  });
  const response = await client.fetch(`${env.S3_ENDPOINT}/${env.S3_BUCKET}`, { method: 'PUT' });
  if (!response.ok) throw new Error(`No bucket: ${await response.text()}`);
  return env;
}
