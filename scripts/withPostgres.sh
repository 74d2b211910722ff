#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL on loopback. Needs Debian's postgresql.
set -euo pipefail

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -1)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
password=$(node -p "crypto.randomUUID()")
folder=$(mktemp -d)
echo "$password" >"$folder/password"

# PostgreSQL refuses to run as root.
as_owner=()
if ((EUID == 0)); then
  chown -R postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
run() { (cd / && "${as_owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

trap 'run pg_ctl -m fast stop || true; rm -rf "$folder"' EXIT
run initdb -U postgres -A scram-sha-256 --pwfile="$folder/password" -E UTF8 --no-locale
run pg_ctl -o "-h 127.0.0.1 -p $port -k $folder" -l "$folder/log" start

TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres" "$@"
