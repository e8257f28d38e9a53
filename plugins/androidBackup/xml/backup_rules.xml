<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8 and earlier cannot encrypt a backup with the screen lock, so nothing is included. -->
<full-backup-content>
  <include domain="file" path="nothing" />
</full-backup-content>
