<!-- Android 11 and earlier. Keep equal to data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="database" path="lesson-notes.sqlite" />
</full-backup-content>
