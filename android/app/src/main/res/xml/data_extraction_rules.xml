<!--
  An include rule excludes everything else. That leaves out files/backups, which would exceed the 25 MB quota,
  and files/device-storage, which belongs to one installation.
-->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="lesson-notes.sqlite" />
    <include domain="file" path="lesson-notes.sqlite-journal" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="lesson-notes.sqlite" />
    <include domain="file" path="lesson-notes.sqlite-journal" />
  </device-transfer>
</data-extraction-rules>
