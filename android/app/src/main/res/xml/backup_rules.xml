<!-- Android 11 and earlier. Keep equal to data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="file" path="lesson-notes.sqlite" />
  <include domain="file" path="lesson-notes.sqlite-journal" />
</full-backup-content>
