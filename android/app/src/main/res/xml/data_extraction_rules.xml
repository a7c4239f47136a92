<!--
  An include rule excludes everything else. That leaves out files/backups, which would exceed the 25 MB quota,
  and files/device-storage, which belongs to one installation.
-->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="lesson-notes.sqlite" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="lesson-notes.sqlite" />
  </device-transfer>
</data-extraction-rules>
