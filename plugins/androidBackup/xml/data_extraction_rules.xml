<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Photos stay out of the cloud, which refuses a backup over 25 MB. -->
<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="file" path="SQLite" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
