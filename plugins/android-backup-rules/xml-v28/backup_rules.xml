<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. An include element excludes everything that it does not name. -->
<full-backup-content>
  <include domain="file" path="SQLite" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
