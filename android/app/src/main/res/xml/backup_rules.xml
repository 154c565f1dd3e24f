<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 11. Only databases are backed up: media and credentials are stored as files. -->
<full-backup-content>
    <include domain="database" path="." />
</full-backup-content>
