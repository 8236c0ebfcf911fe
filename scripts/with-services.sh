#!/usr/bin/env bash
# Runs a command beside a throwaway PostgreSQL and S3 server on loopback: scripts/with-services.sh npx vitest run server
# Needs PostgreSQL's server programs and seaweedfs (`weed`) on PATH, and as root also `postfix`.
set -euo pipefail

work=$(mktemp -d)
chmod 755 "$work"
read -r pg_port s3_port master_port volume_port filer_port grpc1 grpc2 grpc3 grpc4 < <(node -e '
  const servers = Array.from({ length: 9 }, () => require("node:net").createServer().listen(0));
  console.log(servers.map((server) => server.address().port).join(" "));
  process.exit();')

# PostgreSQL refuses to run as root.
as_owner() { if [ "$(id -u)" = 0 ]; then (cd "$work" && runuser -u postgres -- env PATH="$PATH" "$@"); else "$@"; fi; }

stop() {
  as_owner pg_ctl --silent -D "$work/pg/data" -m immediate stop || true
  [ -z "${weed_pid:-}" ] || kill -KILL "$weed_pid" || true
  wait 2>/dev/null || true
  rm -rf "$work"
}
trap stop EXIT

mkdir -m 777 "$work/pg" "$work/s3"
as_owner initdb -D "$work/pg/data" -U test --auth=trust -E UTF8 --no-sync >/dev/null
as_owner pg_ctl --silent -D "$work/pg/data" -l "$work/pg/log" \
  -o "-p $pg_port -k $work/pg -c listen_addresses=127.0.0.1 -c max_connections=300" start

echo '{"identities":[{"name":"test","credentials":[{"accessKey":"test","secretKey":"test"}],"actions":["Admin","Read","Write","List"]}]}' >"$work/s3.json"
weed server -dir="$work/s3" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.volumeSizeLimitMB=1024 \
  -master.port="$master_port" -master.port.grpc="$grpc1" -volume.port="$volume_port" -volume.port.grpc="$grpc2" \
  -filer.port="$filer_port" -filer.port.grpc="$grpc3" -s3 -s3.port="$s3_port" -s3.port.grpc="$grpc4" \
  -s3.port.iceberg=0 -s3.config="$work/s3.json" >"$work/s3.log" 2>&1 &
weed_pid=$!

export TEST_DATABASE_URL="postgres://test@127.0.0.1:$pg_port/postgres" TEST_S3_ENDPOINT="http://127.0.0.1:$s3_port"
s3_put() { curl --silent --fail --noproxy '*' --aws-sigv4 aws:amz:ap-southeast-2:s3 --user test:test \
  -H 'x-amz-content-sha256: UNSIGNED-PAYLOAD' -X PUT "$TEST_S3_ENDPOINT/$1" >/dev/null; }
for tries_left in $(seq 120 -1 0); do
  s3_put receipts && break
  [ "$tries_left" != 0 ] || { tail "$work/s3.log" && exit 1; }
  sleep 0.5
done

# The mail tests start their own Postfix, which only root can do.
if [ "$(id -u)" = 0 ]; then export TEST_POSTFIX=1; fi

"$@"
