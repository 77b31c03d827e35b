#!/usr/bin/env bash
# Writes database.dump and media.tar to a new directory. The service may keep running.
set -euo pipefail
output_directory=${1:?usage: backup.sh OUTPUT_DIRECTORY}
: "${DATABASE_URL:?}" "${MEDIA_DIRECTORY:?}"

umask 077
mkdir "$output_directory"
trap 'rm -r "$output_directory"' ERR

# An image file is written before its row, so dumping the database first leaves no row without its file.
pg_dump --format=custom --file="$output_directory/database.dump" "$DATABASE_URL"
# Status 1 only reports that a file was added or removed while tar was reading the directory.
tar --create --file="$output_directory/media.tar" --directory="$MEDIA_DIRECTORY" . || [ $? -eq 1 ]
