import { NoSuchKey, paginateListObjectsV2, S3 } from "@aws-sdk/client-s3";
import type { Settings } from "../../config/settings";
import { SetupError } from "../../config/setup-error";
import type { Storage } from "./types";

export async function bucketStorage(settings: Settings): Promise<Storage> {
  const {
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: accessKeyId = "",
    S3_SECRET_ACCESS_KEY: secretAccessKey = "",
  } = settings;
  const client = new S3({
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    forcePathStyle: settings.S3_ENDPOINT !== undefined,
    credentials: { accessKeyId, secretAccessKey },
    // Not every S3 server knows the newer checksums, and the cipher already authenticates each file.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: { connectionTimeout: 3000, socketTimeout: 15_000 },
    maxAttempts: 2,
  });
  await client.headBucket({ Bucket }).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot open the bucket ${Bucket} (${error.code ?? error.name}): check the S3_ settings.`);
  });

  return {
    async put(Key, Body) {
      await client.putObject({ Bucket, Key, Body });
    },
    async get(Key) {
      try {
        const { Body } = await client.getObject({ Bucket, Key });
        return (await Body?.transformToByteArray()) ?? null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async *list() {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket })) {
        for (const { Key, LastModified } of Contents) {
          if (Key && LastModified) yield { key: Key, modifiedAt: LastModified.getTime() };
        }
      }
    },
    async remove(Key) {
      await client.deleteObject({ Bucket, Key });
    },
    async removeFolder(folder) {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix: `${folder}/` })) {
        for (const { Key } of Contents) await client.deleteObject({ Bucket, Key });
      }
    },
  };
}
