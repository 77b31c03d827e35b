#!/usr/bin/env bash
# Restores the output of backup.sh into an empty database. A database that already has the tables is left unchanged.
set -euo pipefail
backup_directory=${1:?usage: restore.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?}" "${MEDIA_DIRECTORY:?}"

tar --list --file="$backup_directory/media.tar" >/dev/null
pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL" "$backup_directory/database.dump"
psql --quiet --command='VACUUM ANALYZE' "$DATABASE_URL"
mkdir -p "$MEDIA_DIRECTORY"
tar --extract --file="$backup_directory/media.tar" --directory="$MEDIA_DIRECTORY"
